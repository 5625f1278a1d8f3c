import Animated, { FadeInDown } from 'react-native-reanimated';
import { SLIDE_IN } from '../constants/theme';

const ENTERING_ANIMATION = FadeInDown.duration(SLIDE_IN.durationMs).withInitialValues({
    translateY: SLIDE_IN.distance,
});

export default function SlideInView({ isAnimated, ...props }) {
    return <Animated.View entering={isAnimated ? ENTERING_ANIMATION : undefined} {...props} />;
}
