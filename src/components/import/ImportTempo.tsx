import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Section } from '@/src/components/controls';
import { TempoDialog } from '@/src/components/tempo/TempoDialog';
import { radii, sizes } from '@/src/theme';

interface ImportTempoProps {
  bpm: number;
  onChange: (bpm: number) => void;
}

export function ImportTempo({ bpm, onChange }: ImportTempoProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section label="Tempo">
      <Button
        label={`${bpm} BPM`}
        accessibilityLabel={`Tempo, ${bpm} BPM`}
        variant="secondary"
        isCompact
        onPress={() => setIsEditing(true)}
        style={styles.button}
      />
      {isEditing && (
        <TempoDialog bpm={bpm} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Matches the bordered title field beside it.
  button: { minHeight: sizes.touchTarget + 2, borderRadius: radii.row },
});
