import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { SavedTextPair } from '../../../components/SavedTextPair';
import { SwipeableRow } from '../../../components/SwipeableRow';
import type { HistoryItem } from '../../../stores/historyStore';
import { useStores } from '../../../stores/StoresContext';
import { useOpenHistoryItem } from '../hooks/useOpenHistoryItem';

const KIND_ICONS = { translate: 'language-outline', dictionary: 'book-outline' } as const;

export const HistoryRow = memo(function HistoryRow({ item }: { item: HistoryItem }) {
  const { id, kind, query, resultPreview, dialect, createdAt } = item;
  const { t } = useTranslation();
  const { history, toast } = useStores();
  const openItem = useOpenHistoryItem();
  // The phone's locale decides between the 12-hour and the 24-hour clock.
  const time = new Date(createdAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

  const deleteItem = () => {
    history.remove(id);
    toast.show({
      message: t('history.deleted'),
      action: { label: t('common.undo'), onPress: () => history.put(item) },
    });
  };

  return (
    <SwipeableRow
      label={[query, resultPreview, t(`history.kinds.${kind}`), t(`dialect.names.${dialect}`), time].join(
        ', ',
      )}
      onPress={() => openItem(item)}
      onDelete={deleteItem}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('history.deleteItem', { query })}
          onPress={deleteItem}
        />
      }
    >
      <SavedTextPair
        source={query}
        target={resultPreview}
        dialect={dialect}
        icon={KIND_ICONS[kind]}
        caption={time}
      />
    </SwipeableRow>
  );
});
