import type { User } from '@huacal/contract';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInvitationAnswer } from '../../hooks/store/useStaff';
import { isRefusal } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { AppText, Banner, Button, Card, Column, IconDisc, Row } from '../shared';

export function InvitationCard({ invitation }: { invitation: User['invitations'][number] }) {
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  const { accept, decline } = useInvitationAnswer(invitation.id);
  const title = t('invitation.title', { store: invitation.storeName });

  return (
    <Card role="group" aria-label={title}>
      <Row gap="md">
        <IconDisc icon={Store} square />
        <Column grow>
          <AppText weight="bold">{title}</AppText>
        </Column>
      </Row>
      <AppText variant="caption" color="muted">
        {t('invitation.message')}
      </AppText>
      {isRefusal(accept.error, 'cannot_join_staff') && <Banner message={accept.error.message} />}
      <Row wrap>
        <Button
          variant="quiet"
          label={t('invitation.decline')}
          busy={decline.isPending}
          disabled={!isOnline || accept.isPending}
          onPress={() => decline.mutate()}
          style={styles.answer}
        />
        <Button
          label={t('invitation.accept')}
          busy={accept.isPending}
          disabled={!isOnline || decline.isPending}
          onPress={() => accept.mutate()}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
