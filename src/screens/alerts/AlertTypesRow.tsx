import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, MenuGroup, MenuRow } from '@/components';
import { TYPES_BY_CATEGORY } from '@/push/categories';
import { spacing } from '@/theme';

import { SaveErrorBanner } from './banners';
import { SwitchRow } from './SwitchRow';
import { type RulesEditor, setMembership } from './useRulesEditor';

const MULTI_TYPE_CATEGORIES = ['charge', 'security'] as const;

/** Opens a sheet that mutes single types within a category. */
export function AlertTypesRow({ rules, saveError, updateRules }: RulesEditor): ReactElement {
  const { t } = useTranslation('alerts');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutedCount = rules.mutedTypes.length;
  return (
    <>
      <MenuRow
        icon="options-outline"
        tone="neutral"
        title={t('types.title')}
        value={mutedCount > 0 ? t('types.mutedCount', { count: mutedCount }) : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} title={t('types.title')} onClose={() => setIsSheetVisible(false)}>
        {saveError && <SaveErrorBanner error={saveError} />}
        {MULTI_TYPE_CATEGORIES.map((category) => {
          const isCategoryOff = rules.disabledCategories.includes(category);
          return (
            <MenuGroup
              key={category}
              title={t(`category.${category}`)}
              trailing={isCategoryOff ? t('types.categoryOff') : undefined}
              dividerInset={spacing.lg}
            >
              {TYPES_BY_CATEGORY[category].map((type) => (
                <SwitchRow
                  key={type}
                  title={t(`type.${type}.title`)}
                  subtitle={t(`type.${type}.hint`)}
                  isOn={!isCategoryOff && !rules.mutedTypes.includes(type)}
                  disabled={isCategoryOff}
                  onChange={(isOn) => updateRules({ mutedTypes: setMembership(rules.mutedTypes, type, !isOn) })}
                />
              ))}
            </MenuGroup>
          );
        })}
      </BottomSheet>
    </>
  );
}
