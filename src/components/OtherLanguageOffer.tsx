import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Language } from '../text/languages';
import { Banner } from './Banner';

interface OtherLanguageOfferProps {
  language: Language;
  actionLabel: string;
  onAccept: () => void;
}

/** Says that the typed text seems to be in `language`, and offers to switch to it. */
export function OtherLanguageOffer({ language, actionLabel, onAccept }: OtherLanguageOfferProps) {
  const { t } = useTranslation();
  const message = t('common.otherLanguage', { language: t(`common.languages.${language}`) });
  useAnnouncement(message);
  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      message={message}
      action={{ label: actionLabel, onPress: onAccept }}
    />
  );
}
