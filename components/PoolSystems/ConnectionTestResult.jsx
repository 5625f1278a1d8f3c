import { ControllerIcon, ErrorIcon, SuccessIcon, TabletIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { t } from '../../locales';
import { getBodyName } from '../../utils/equipmentText';
import { canSaveAfterTest } from '../../utils/systemForm';
import { joinParts } from '../../utils/text';
import Banner from '../Banner';

export default function ConnectionTestResult({ result, isTesting }) {
    if (isTesting) {
        return (
            <Banner
                icon={ControllerIcon}
                accent={COLORS.water}
                title={t('connection.titles.connecting')}
                detail={t('systems.testDuration')}
            />
        );
    }
    if (!result) {
        return null;
    }
    if (result.reachable) {
        const bodyNames = result.bodies.map(({ kind }) => getBodyName(kind));
        const detail = joinParts(
            result.model,
            ...bodyNames,
            t('systems.circuitCount', { count: result.circuits.length }),
        );
        return <Banner icon={SuccessIcon} accent={COLORS.success} title={t('systems.found')} detail={detail} />;
    }
    if (canSaveAfterTest(result)) {
        return (
            <Banner
                icon={TabletIcon}
                accent={COLORS.water}
                title={t(`connection.titles.${result.reason}`)}
                detail={t('systems.saveForTablet')}
            />
        );
    }
    return (
        <Banner
            icon={ErrorIcon}
            accent={COLORS.error}
            title={t('systems.notFound')}
            detail={t(`connection.reasons.${result.reason}`)}
        />
    );
}
