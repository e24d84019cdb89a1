import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Sheet } from '@/components/layout/Sheet';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { findPiiMatches } from '@/utils/privacy';

import { applyExample, ROUTINE_EXAMPLES } from './generation/examples';
import { GenerationErrorNotice } from './generation/GenerationErrorNotice';
import { PrivacyNotice } from './generation/PrivacyNotice';
import { PrivacyWarning } from './generation/PrivacyWarning';
import { useRoutineCreation } from './generation/useRoutineCreation';
import { RewardField } from './RewardField';
import { MAX_LENGTHS } from './routineRules';

export function NewRoutineScreen(): ReactNode {
  const { form, values, submitRoutine, pendingSource, error } = useRoutineCreation();
  const rewardText = useController({ control: form.control, name: 'reward.text' });
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const [confirmedText, setConfirmedText] = useState<string | null>(null);
  const situation = values.situation_text;
  const isEditable = pendingSource === null;

  if (confirmedText !== null && confirmedText !== situation) setConfirmedText(null);

  async function makeSteps(): Promise<void> {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    if (confirmedText === null && findPiiMatches(situation).length > 0) setIsWarningOpen(true);
    else await submitRoutine('generated');
  }

  async function confirmSending(): Promise<void> {
    setIsWarningOpen(false);
    setConfirmedText(situation);
    await submitRoutine('generated');
  }

  async function addCardsManually(): Promise<void> {
    if (await form.trigger(['title', 'reward.text'], { shouldFocus: true })) await submitRoutine('manual');
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="New routine" dismissal="close" />}
      footer={
        <>
          <GenerationErrorNotice error={error} />
          <Button
            label={pendingSource === 'generated' ? 'Making steps…' : 'Make steps'}
            icon="sparkles"
            isLoading={pendingSource === 'generated'}
            isDisabled={!isEditable}
            onPress={makeSteps}
          />
          <Button
            label="Add cards myself"
            variant="plain"
            isLoading={pendingSource === 'manual'}
            isDisabled={!isEditable}
            onPress={addCardsManually}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Like “Good morning”"
        characterLimit={MAX_LENGTHS.title}
        readOnly={!isEditable}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('situation_text')}
      />
      <FormTextField
        control={form.control}
        name="situation_text"
        label="What needs doing?"
        placeholder="Say it in your own words, or tap an example"
        notice={<PrivacyNotice subject="This text" />}
        characterLimit={MAX_LENGTHS.situation}
        readOnly={!isEditable}
        autoComplete="off"
        multiline
      />
      <ChipGroup>
        {ROUTINE_EXAMPLES.map((example) => (
          <Chip
            key={example.title}
            label={example.title}
            symbolId={example.symbolId}
            isDisabled={!isEditable}
            onPress={() => form.reset(applyExample(form.getValues(), example), { keepFieldsRef: true })}
          />
        ))}
      </ChipGroup>
      <RewardField
        ref={rewardText.field.ref}
        reward={values.reward}
        isDisabled={!isEditable}
        error={rewardText.fieldState.error?.message}
        onChange={(update) => form.setValue('reward', update(form.getValues('reward')))}
      />
      {isWarningOpen && (
        <Sheet
          title="Check before sending"
          onClose={() => setIsWarningOpen(false)}
          footer={
            <>
              <Button label="Edit the text" onPress={() => setIsWarningOpen(false)} />
              <Button label="Send anyway" variant="plain" onPress={confirmSending} />
            </>
          }
        >
          <PrivacyWarning matches={findPiiMatches(situation)} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}
