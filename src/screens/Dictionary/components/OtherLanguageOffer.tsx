import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Language } from '../../../text/languages';

interface OtherLanguageOfferProps {
  language: Language;
  onAccept: (language: Language) => void;
}

export function OtherLanguageOffer({ language, onAccept }: OtherLanguageOfferProps) {
  const { t } = useTranslation();
  const message = t('dictionary.otherLanguage', { language: t(`common.languages.${language}`) });
  useAnnouncement(message);
  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      message={message}
      action={{ label: t(`dictionary.searchLabel.${language}`), onPress: () => onAccept(language) }}
    />
  );
}
