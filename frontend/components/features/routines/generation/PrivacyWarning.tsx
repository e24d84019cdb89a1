import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PiiMatch } from '@/utils/privacy';

const rowPropsByKind: Record<PiiMatch['kind'], { description: string; icon: IconName }> = {
  phone: { description: 'Looks like a phone number', icon: 'call' },
  email: { description: 'Looks like an email address', icon: 'mail' },
  address: { description: 'Looks like an address', icon: 'location' },
};

export function PrivacyWarning({ matches }: { matches: PiiMatch[] }): ReactNode {
  return (
    <>
      <Notice
        tone="warning"
        title="This could identify someone"
        message="Take it out, or send it anyway if it isn’t private."
      />
      <RowGroup>
        {matches.map(({ kind, text }, index) => (
          <Row key={index} label={text} {...rowPropsByKind[kind]} />
        ))}
      </RowGroup>
    </>
  );
}
