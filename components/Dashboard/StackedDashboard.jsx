import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import ScrollPage from '../ScrollPage';
import BodyCards from './BodyCards';
import CircuitPanel from './CircuitPanel';
import HeatPanel from './HeatPanel';
import ScenePanel from './ScenePanel';

export default function StackedDashboard() {
    const { lights, features } = useStatus();
    return (
        <ScrollPage>
            <BodyCards />
            <ScenePanel />
            <CircuitPanel title={t('home.lights')} circuits={lights} columnCount={1} />
            <CircuitPanel title={t('home.features')} circuits={features} columnCount={2} />
            <HeatPanel />
        </ScrollPage>
    );
}
