import { useServices } from '../context/ServicesContext';
import { useOpenUrl } from './useOpenUrl';

/** Returns a function that opens the server's privacy policy or terms in the browser. */
export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return page => openUrl(`${apiUrl}/${page}`);
}
