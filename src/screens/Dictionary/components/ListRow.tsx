import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EntryRow } from '../../../components/EntryRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { colors } from '../../../theme';
import type { ListItem } from '../listItems';
import { styles } from '../styles/DictionaryScreen.styles';

type ListRowProps = { item: ListItem } & Pick<ComponentProps<typeof EntryRow>, 'dialect' | 'onOpen'>;

export function ListRow({ item, ...props }: ListRowProps) {
  return <View style={styles.row}>{renderContent(item, props)}</View>;
}

function renderContent(item: ListItem, props: Omit<ListRowProps, 'item'>) {
  switch (item.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionLabel>{item.text}</SectionLabel>
        </View>
      );
    case 'notice':
      return (
        <Card variant="neutral">
          <AppText variant="bodySmall" color={colors.textMuted}>
            {item.text}
          </AppText>
        </Card>
      );
    case 'entry': {
      const { entry, language, matchCaption, hasNote } = item;
      return (
        <EntryRow
          {...props}
          entry={entry}
          language={language}
          matchCaption={matchCaption}
          hasNote={hasNote}
        />
      );
    }
  }
}
