import { useTranslation } from 'react-i18next';

/** Returns a function that names a zone. The names are bundled because Hermes has no Intl.DisplayNames. */
export function useZoneName(): (zone: string) => string {
  const { t } = useTranslation('insights');
  const names: Record<string, string> = t('zones', { returnObjects: true });
  return (zone) => names[zone] ?? zone;
}
