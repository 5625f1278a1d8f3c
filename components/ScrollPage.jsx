import { useScrollEndPadding } from '../hooks/layout';
import ScrollArea from './ScrollArea';

/** A screen's scrolling content, which runs under the phone's floating tab bar. */
export default function ScrollPage(props) {
    const paddingBottom = useScrollEndPadding();
    return <ScrollArea contentStyle={{ flexGrow: 1, paddingBottom }} {...props} />;
}
