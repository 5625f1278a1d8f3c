import { FlameIcon, GuestsIcon, TabletIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useEntitlement, useEntitlementState } from '../../hooks/entitlement';
import { useBackKey } from '../../hooks/hardwareKeys';
import { useOwnerApproval } from '../../hooks/ownerApproval';
import { useAction } from '../../hooks/resource';
import { signOutAccount, signOutKiosk, useIsLinkedKiosk } from '../../hooks/session';
import { t } from '../../locales';
import Backdrop from '../Backdrop';
import Button from '../Button';
import ListRow from '../ListRow';
import LoadingState from '../LoadingState';
import PinDialog from '../PinPad/PinDialog';
import QueryState from '../QueryState';
import SubscriptionButtons from '../SubscriptionButtons';
import Text from '../Text';
import OnboardingScreen from './OnboardingScreen';

const PLAN_FEATURES = [
    { name: 'panel', icon: TabletIcon, accent: COLORS.water },
    { name: 'heat', icon: FlameIcon, accent: COLORS.heat },
    { name: 'guests', icon: GuestsIcon, accent: COLORS.scene },
];

export default function SubscriptionGate() {
    const entitlementQuery = useEntitlement();
    const entitlementState = useEntitlementState();
    const isLinkedKiosk = useIsLinkedKiosk();
    const { runAsOwner, pinDialogProps } = useOwnerApproval();
    const signOut = useAction(() => (isLinkedKiosk ? runAsOwner(signOutKiosk) : signOutAccount()));
    const isChecking = entitlementState === 'unknown';
    const isUnconfirmed = entitlementState === 'unconfirmed';
    // Leaving the app with Android's back button would end the tablet link.
    useBackKey(() => {}, isLinkedKiosk);

    const renderPlan = () => (
        <>
            <Text tone={isUnconfirmed ? 'warning' : 'muted'}>
                {t(isUnconfirmed ? 'subscription.unconfirmed' : 'subscription.required')}
            </Text>
            {PLAN_FEATURES.map(({ name, icon, accent }) => (
                <ListRow key={name} icon={icon} accent={accent} {...t(`subscription.features.${name}`)} />
            ))}
            <SubscriptionButtons runAsOwner={isLinkedKiosk ? runAsOwner : undefined} />
        </>
    );

    if (isChecking && entitlementQuery.failureCount === 0) {
        return (
            <Backdrop>
                <LoadingState />
            </Backdrop>
        );
    }
    return (
        <OnboardingScreen title={t(isChecking ? 'subscription.checking' : 'subscription.planName')}>
            {isChecking ? <QueryState query={entitlementQuery}>{renderPlan}</QueryState> : renderPlan()}
            <Button
                variant="quiet"
                label={t('common.signOut')}
                isLoading={signOut.isPending}
                onPress={signOut.mutate}
            />
            {pinDialogProps && <PinDialog title={t('pin.ownerTitle')} {...pinDialogProps} />}
        </OnboardingScreen>
    );
}
