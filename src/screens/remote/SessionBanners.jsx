import {Banner} from '../../components/Banner.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSession} from '../../hooks/useSession.js';

/** Explains a failed load, or why the app must stay open. */
export function SessionBanners() {
  const {browser, platform} = useServices();
  const {error, isServedByPhone} = useSession(state => ({
    error: state.error,
    isServedByPhone: state.isServedByPhone,
  }));

  if (error) {
    return (
      <Banner
        isError
        icon="alert-circle"
        title={error.message}
        message={error.detail}
        action={
          error.reopenUrl && {
            label: 'Open page',
            onPress: () => browser.openPage(error.reopenUrl),
          }
        }
      />
    );
  }
  if (isServedByPhone && !platform.canRunInBackground) {
    return (
      <Banner
        icon="phone-portrait-outline"
        title="Keep Beamlet open"
        message="This plays through your phone, so the screen stays on."
      />
    );
  }
  return null;
}
