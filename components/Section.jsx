import Card from './Card';
import SectionTitle from './SectionTitle';

export default function Section({ icon, title, note, children, ...cardProps }) {
    return (
        <Card role="region" aria-label={title} {...cardProps}>
            <SectionTitle icon={icon} title={title} note={note} />
            {children}
        </Card>
    );
}
