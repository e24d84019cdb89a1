import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import type { Action } from '@/hooks/useAction';

import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon'> {
  action: Action<[]>;
}

/** A form's main button, below the error of its last attempt. */
export function SubmitButton({ action, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <View style={styles.container}>
      <ErrorNotice error={action.error} />
      <Button {...buttonProps} isLoading={action.isRunning} onPress={action.runAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap, marginTop: spacing.small },
});
