import { useServices } from './useServices';
import { type DateFormats, getDateFormats } from '../domain/dateFormats';

export function useDateFormats(): DateFormats {
  return getDateFormats(useServices().locale.getLocaleSettings());
}
