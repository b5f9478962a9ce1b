import type { Car } from '@/api/cars/api';
import type { CarLink } from '@/api/tesla/api';
import { useCarLinks } from '@/api/tesla/hooks';

import { getLinkIssue, type LinkIssue } from './linkIssues';

export function useCarLink(car: Car): { link: CarLink | undefined; issue: LinkIssue | undefined } {
  const link = useCarLinks().data?.items.find(({ carId }) => carId === car.id);
  return { link, issue: getLinkIssue(car, link) };
}
