import { languages, type Language } from '@huacal/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { chooseLanguage } from '../../services/auth/language.service';
import { ChoiceCard, ListRow, Sheet } from '../shared';

/** Each in its own words, so that it can be found from the other. */
const NAMES = { es: 'Español', en: 'English' };

export function LanguageRow() {
  const { t } = useTranslation('account');
  const current = useLanguage();
  const [isChoosing, setChoosing] = useState(false);

  function choose(language: Language) {
    setChoosing(false);
    void chooseLanguage(language);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        label={t('language')}
        value={NAMES[current]}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={isChoosing} title={t('language')} onClose={() => setChoosing(false)}>
        {languages.map(language => (
          <ChoiceCard
            key={language}
            label={NAMES[language]}
            selected={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </Sheet>
    </>
  );
}
