import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { languageNames, languages, type Language } from '@/constants/translations/languages';
import { chooseLanguage } from '@/services/language';
import { toast } from '@/utils/toast';

const options = languages.map((value) => ({ value, label: languageNames[value] }));

/** Shows the app's language and changes it: a row for Settings, or a button for the pages before sign-in. */
export function LanguageChoice({ variant }: { variant: 'row' | 'button' }): ReactElement {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const language = i18n.language as Language;
  const name = languageNames[language];
  const title = t('settings.language.title');
  const opener = {
    icon: 'language-outline',
    accessibilityLabel: t('settings.language.current', { name }),
    onPress: () => setOpen(true),
  } as const;

  return (
    <>
      {variant === 'row' ? (
        <Row {...opener} title={title} subtitle={name} />
      ) : (
        <Button {...opener} variant="text" color={colors.grey} label={name} />
      )}
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={language}
        onChange={(chosen) => void chooseLanguage(chosen).catch(() => toast.error(i18n.t('errors.storage')))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
