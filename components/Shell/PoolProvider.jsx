import { PoolContext, usePoolContextValue } from '../../hooks/pool';

export default function PoolProvider({ children }) {
    return <PoolContext value={usePoolContextValue()}>{children}</PoolContext>;
}
