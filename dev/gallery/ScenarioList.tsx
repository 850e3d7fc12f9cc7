import {useState, type ReactElement} from 'react';
import {Pressable, ScrollView, Text, View} from 'react-native';

import {defineStyles} from '../../src/shared/theme';
import {PhoneFrame} from '../web/PhoneFrame';
import type {Scenario} from './scenario';

interface Props {
  scenarios: Scenario[];
}

function describeStep(step: object): string {
  return Object.values(step)
    .filter(value => typeof value !== 'function')
    .join(' ');
}

export function ScenarioList({scenarios}: Props): ReactElement {
  const styles = useStyleSheet();
  const [selected, setSelected] = useState(scenarios[0]);
  return (
    <View style={styles.page}>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        <Text role="heading" style={styles.title}>
          State gallery
        </Text>
        {scenarios.map(scenario => (
          <Pressable
            key={scenario.name}
            role="button"
            onPress={() => setSelected(scenario)}
            style={[styles.row, scenario === selected && styles.selectedRow]}>
            <Text style={styles.name}>{scenario.name}</Text>
            {scenario === selected && scenario.steps && (
              <Text style={styles.steps}>
                {scenario.steps.map(describeStep).join(' → ')}
              </Text>
            )}
          </Pressable>
        ))}
      </ScrollView>
      {selected && (
        <PhoneFrame
          url={`/gallery?scenario=${encodeURIComponent(selected.name)}`}
        />
      )}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing, typography}) => ({
  page: {flex: 1, flexDirection: 'row'},
  list: {maxWidth: 380, backgroundColor: colors.surface},
  content: {padding: spacing.md},
  title: {...typography.title, color: colors.text, padding: spacing.md},
  row: {padding: spacing.md, gap: spacing.xs, borderRadius: radii.tile},
  selectedRow: {backgroundColor: colors.primarySoft},
  name: {...typography.label, color: colors.text},
  steps: {...typography.caption, color: colors.textSecondary},
}));
