import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEditQueue } from '../../hooks/store/useEditQueue';
import { hasConflict, type QueuedEdit } from '../../services/store/editQueue';
import { Banner, Button, Row } from '../shared';

/** What waits for signal, and what the server refused. */
export function UnsentEdits({ onCorrect }: { onCorrect?: (productId: string) => void }) {
  const { t } = useTranslation(['catalog', 'common', 'account']);
  const { heldUp, refused, retry, discard, force } = useEditQueue();

  function getAction(queued: QueuedEdit) {
    if (hasConflict(queued)) {
      return { label: t('queue.useMine'), onPress: () => force(queued) };
    }
    return queued.draft && onCorrect
      ? { label: t('queue.correct'), onPress: () => onCorrect(queued.edit.id) }
      : { label: t('common:retry'), onPress: () => retry(queued.edit.id) };
  }

  return (
    <>
      {heldUp > 0 && <Banner icon={Clock} message={t('queue.heldUp', { count: heldUp })} />}
      {refused.map(queued => (
        <Banner
          key={queued.id}
          tone="red"
          title={t('queue.refused', { name: queued.subject })}
          message={queued.rejection?.message ?? t('account:failure.unexpected')}
        >
          <Row>
            <Button
              variant="quietDanger"
              compact
              label={t('queue.discard')}
              onPress={() => discard(queued)}
              style={styles.half}
            />
            <Button variant="quiet" compact {...getAction(queued)} style={styles.half} />
          </Row>
        </Banner>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
