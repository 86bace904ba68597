import { useState } from 'react';

import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { Fix } from '../../services/location';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/Overlays';

/** Call `locate` on a tap. When it answers null, the user has been told why. */
export function useMyPosition(): { isLocating: boolean; locate(): Promise<Fix | null> } {
  const { location, links } = useServices();
  const attempt = useAttempt();
  const { confirm, toast } = useOverlays();
  const { t } = useWords();
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings(): Promise<void> {
    const agreed = await confirm({
      title: t('aerialMap.refused.title'),
      text: t('aerialMap.refused.text'),
      agreeLabel: t('aerialMap.refused.openSettings'),
    });
    if (agreed) await attempt(links.openPhoneSettings);
  }

  async function locate(): Promise<Fix | null> {
    setIsLocating(true);
    const answer = await location.current().finally(() => setIsLocating(false));
    if (typeof answer !== 'string') return answer;

    if (answer === 'refused') void offerSettings();
    else toast(t('aerialMap.unavailable'));
    return null;
  }

  return { isLocating, locate };
}
