import { showToast } from '../components/toast';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens a URL outside the app and tells the user when that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  return url => {
    links
      .openUrl(url)
      .catch(() => showToast({ message: "We couldn't open that link.", isError: true }));
  };
}
