import { Fragment, useState } from 'react';
import { useLayout } from '../hooks/layout';
import Columns from './Columns';
import SegmentedControl from './SegmentedControl';

/** Shows `panes`, a list of `{ label, content }`, side by side on a tablet and one at a time on a phone. */
export default function Panes({ label, panes }) {
    const { isWide } = useLayout();
    const [selectedIndex, setSelectedIndex] = useState(0);
    const visiblePanes = isWide ? panes : [panes[selectedIndex]];
    return (
        <>
            {!isWide && (
                <SegmentedControl
                    label={label}
                    options={panes.map((pane, index) => ({ value: index, label: pane.label }))}
                    value={selectedIndex}
                    onChange={setSelectedIndex}
                />
            )}
            <Columns>
                {visiblePanes.map((pane) => (
                    <Fragment key={pane.label}>{pane.content}</Fragment>
                ))}
            </Columns>
        </>
    );
}
