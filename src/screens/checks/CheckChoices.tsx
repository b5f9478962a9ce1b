import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarCheck } from '@/api/checks/api';
import { Chip, ChipGroup, FieldTitle } from '@/components';
import { type CheckRequest, openCheck } from '@/store/checkRequest';
import { spacing } from '@/theme';

import type { ResolvedCheck } from './resolveCheck';
import { TOPIC_STYLES, TOPICS } from './topics';

interface CheckChoicesProps {
  request: CheckRequest;
  resolved: ResolvedCheck;
  cars: CarCheck[];
}

/** Chips that ask about another topic or another car. */
export function CheckChoices({ request, resolved, cars }: CheckChoicesProps): ReactElement {
  const { t } = useTranslation('checks');
  return (
    <>
      <TitledChipGroup title={t('sheet.topics')}>
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`topics.${topic}.shortLabel`)}
            icon={TOPIC_STYLES[topic].icon}
            selected={topic === resolved.topic}
            onPress={() => openCheck({ ...request, topic })}
          />
        ))}
      </TitledChipGroup>
      {(cars.length > 1 || !resolved.car) && (
        <TitledChipGroup title={t('sheet.cars')}>
          {cars.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === resolved.car?.id}
              onPress={() => openCheck({ ...request, car: id })}
            />
          ))}
        </TitledChipGroup>
      )}
    </>
  );
}

function TitledChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <FieldTitle title={title} />
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
});
