import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Card, Row } from '@/src/components/controls';

import { AccountHeading } from './AccountHeading';
import { AccountLayout } from './AccountLayout';
import { SignInButton } from './SignInButton';
import { useSignIn } from './useSignIn';

const BACKUP_FACTS = [
  {
    icon: History,
    label: 'Safe if you lose your phone',
    description: 'Sign in on a new one to get them back.',
  },
  {
    icon: TabletSmartphone,
    label: 'The same on every device',
    description: 'Write on a phone, play from a tablet.',
  },
  {
    icon: WifiOff,
    label: 'Still works offline',
    description: 'Changes sync when you’re back online.',
  },
  {
    icon: ShieldCheck,
    label: 'Only your email and charts',
    description: 'You can delete both here at any time.',
  },
];

export function GuestView(): ReactElement {
  const signIn = useSignIn();
  return (
    <AccountLayout
      heading={
        <AccountHeading
          icon={CloudUpload}
          title="Back up your charts"
          message="It’s optional. Without an account, charts stay on this device."
        />
      }
      mainAction={<SignInButton signIn={signIn} />}
    >
      <Card>
        {BACKUP_FACTS.map((fact) => (
          <Row key={fact.label} {...fact} />
        ))}
      </Card>
    </AccountLayout>
  );
}
