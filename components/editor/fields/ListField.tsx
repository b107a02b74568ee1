import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CardLabel, IconButton, Section } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

/** Puts fields side by side where they fit. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

interface ListFieldProps {
  name: 'callNumbers' | 'lessonVideoUrls' | 'readings' | 'segments';
  newEntry: unknown;
  renderEntry(parentPath: string, index: number): ReactNode;
}

/** A list of entries that an editor adds to and removes from. */
export function ListField({ name, newEntry, renderEntry }: ListFieldProps) {
  const { t } = useLocale();
  const { watch, getValues, setValue, clearErrors } = useFormContext();
  const entries: unknown[] = watch(name) ?? [];

  function updateEntries(update: (current: unknown[]) => unknown[]) {
    clearErrors(name);
    setValue(name, update(getValues(name) ?? []), { shouldDirty: true });
  }

  return (
    <Section title={t(`editor.lists.${name}.title`)}>
      {entries.map((_, index) => {
        const label = t(`editor.lists.${name}.entry`, { position: index + 1 });
        return (
          // The length in the key resets the inputs of entries that move up after a removal.
          <Card key={`${index}/${entries.length}`}>
            <View style={styles.entryHeader}>
              <CardLabel label={label} />
              <IconButton
                icon="trash-outline"
                color="textMuted"
                label={t('editor.form.removeEntry', { label })}
                onPress={() =>
                  updateEntries((current) =>
                    current.filter((_entry, position) => position !== index),
                  )
                }
              />
            </View>
            {renderEntry(`${name}.${index}`, index)}
          </Card>
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label={t(`editor.lists.${name}.add`)}
        onPress={() => updateEntries((current) => [...current, newEntry])}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: 120 },
  entryHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginEnd: -spacing.sm,
  },
});
