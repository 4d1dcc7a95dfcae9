import { useState, type ReactNode } from 'react';

import type { EmailProof } from '@/schemas/auth';

import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

type Props = {
  submitLabel: string;
  /** Its rejection is shown beside the code. */
  onVerify: (proof: EmailProof) => Promise<unknown>;
  initialEmail?: string;
  onType?: (address: string) => void;
  /** Offered under the address, until a code is sent. */
  alternative?: ReactNode;
};

/** Proves that an address is the parent's own: asks for it, mails a code, and asks for that. */
export function EmailCodeForm({ initialEmail = '', onType, alternative, ...codeStep }: Props) {
  const [{ email, sent }, setProgress] = useState({ email: initialEmail, sent: false });

  return sent ? (
    <CodeStep
      {...codeStep}
      email={email}
      onChangeAddress={() => setProgress({ email, sent: false })}
    />
  ) : (
    <>
      <AddressStep
        initialEmail={email}
        onType={onType}
        onSent={(to) => setProgress({ email: to, sent: true })}
      />
      {alternative}
    </>
  );
}
