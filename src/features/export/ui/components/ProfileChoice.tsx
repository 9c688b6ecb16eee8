import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import type { ExportedProfile } from '../useExportedProfile';

export function ProfileChoice({ profile, everyone, choose }: ExportedProfile): ReactElement | null {
  if (everyone.length < 2) return null;
  return (
    <Panel title="Whose readings">
      <View role="radiogroup" aria-label="Profile" className="flex-row flex-wrap gap-2">
        {everyone.map((one) => (
          <Choice
            key={one.id}
            label={one.name}
            icon={one.locked ? 'lock' : undefined}
            picked={one.id === profile.id}
            onPress={() => choose.run(one)}
          />
        ))}
      </View>
      <Problem text={choose.problem} />
    </Panel>
  );
}
