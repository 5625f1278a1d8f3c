import { Component } from 'react';
import { ErrorIcon } from '../../constants/icons';
import { recoverFromRenderError } from '../../hooks/startup';
import { t } from '../../locales';
import Backdrop from '../Backdrop';
import EmptyState from '../EmptyState';

const RECOVERY_DELAY_MS = 3000;

export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        clearTimeout(this.recoveryTimer);
        this.recoveryTimer = setTimeout(() => {
            recoverFromRenderError(error);
            this.setState({ hasError: false });
        }, RECOVERY_DELAY_MS);
    }

    componentWillUnmount() {
        clearTimeout(this.recoveryTimer);
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Backdrop>
                <EmptyState icon={ErrorIcon} title={t('common.crashTitle')} message={t('common.crashMessage')} />
            </Backdrop>
        );
    }
}
