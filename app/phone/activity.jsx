import { ActivityScreen } from '../../components/deferred';

export default function PhoneActivity() {
    return <ActivityScreen hasBackButton />;
}
