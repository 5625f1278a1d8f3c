import { SubscriptionIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useEntitlement } from '../../hooks/entitlement';
import { t } from '../../locales';
import { formatDate } from '../../utils/time';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import Section from '../Section';
import SubscriptionButtons from '../SubscriptionButtons';

function renderEntitlement({ subscriptionActive, subscriptionExpiresAt }) {
    const date = subscriptionExpiresAt && formatDate(subscriptionExpiresAt);
    if (subscriptionActive) {
        return (
            <ListRow
                icon={SubscriptionIcon}
                accent={COLORS.success}
                title={t('subscription.active')}
                subtitle={date && t('subscription.paidUntil', { date })}
            />
        );
    }
    return (
        <>
            <ListRow
                icon={SubscriptionIcon}
                title={date ? t('subscription.endedOn', { date }) : t('subscription.none')}
                subtitle={t('subscription.phoneHint')}
            />
            <SubscriptionButtons />
        </>
    );
}

export default function SubscriptionSection() {
    return (
        <Section title={t('subscription.title')}>
            <QueryState query={useEntitlement()}>{renderEntitlement}</QueryState>
        </Section>
    );
}
