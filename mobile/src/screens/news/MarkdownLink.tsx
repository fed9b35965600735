import { isOpenableLink } from '@mohir-usta/common/markdownUrls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useDependencies } from '../../services/dependencies';
import { markdownStyles } from './markdownStyles';

export function MarkdownLink({ url, children }: { url: unknown; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  const showToast = useToast();
  if (!isOpenableLink(url)) return children;

  const showFailure = (): void =>
    showToast({ tone: 'danger', title: t('program.news.linkFailed') });
  return (
    <Text
      role="link"
      style={markdownStyles.link}
      onPress={() => void linkOpener.openUrl(url).catch(showFailure)}
    >
      {children}
    </Text>
  );
}
