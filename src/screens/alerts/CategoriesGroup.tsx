import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import type { AlertCategory } from '@/api/alerts/api';
import { ConsentOffNotice, MenuGroup } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';
import { ALERT_CATEGORIES, TYPES_BY_CATEGORY } from '@/push/categories';
import { usePushPermission } from '@/push/usePushPermission';

import { AlertTypesRow } from './AlertTypesRow';
import { CATEGORY_ICONS } from './categoryIcons';
import { SwitchRow } from './SwitchRow';
import { type RulesEditor, setMembership } from './useRulesEditor';

const DIAGNOSTICS_CATEGORIES: AlertCategory[] = ['tires', 'software'];

export function CategoriesGroup(editor: RulesEditor): ReactElement {
  const { rules, updateRules } = editor;
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = usePushPermission();
  const openConsentSettings = useOpenConsentSettings();
  const isDiagnosticsOff = useAccount().data?.consent.diagnostics === false;

  function describeTypes(category: AlertCategory): string {
    if (isDiagnosticsOff && DIAGNOSTICS_CATEGORIES.includes(category)) return t('categories.needsDiagnostics');
    const types = TYPES_BY_CATEGORY[category].filter((type) => !rules.mutedTypes.includes(type));
    const text = types.map((type) => t(`shortType.${type}`)).join(', ');
    return text ? text.charAt(0).toUpperCase() + text.slice(1) : t('categories.allMuted');
  }

  function setCategoryEnabled(category: AlertCategory, isEnabled: boolean): void {
    updateRules({ disabledCategories: setMembership(rules.disabledCategories, category, !isEnabled) });
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <MenuGroup title={t('categories.title')}>
        {ALERT_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            {...CATEGORY_ICONS[category]}
            title={t(`category.${category}`)}
            subtitle={describeTypes(category)}
            isOn={!rules.disabledCategories.includes(category)}
            onChange={(isOn) => setCategoryEnabled(category, isOn)}
          />
        ))}
        <AlertTypesRow {...editor} />
      </MenuGroup>
      {isDiagnosticsOff && <ConsentOffNotice category="diagnostics" onPress={openConsentSettings} />}
    </>
  );
}
