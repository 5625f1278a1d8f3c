import { StyleSheet, View } from 'react-native';
import { SLIDE_IN } from '../constants/theme';

/** A CSS animation, which keeps Reanimated out of the web build's first chunk. */
export default function SlideInView({ isAnimated, style, ...props }) {
    return <View style={[style, isAnimated && styles.slideIn]} {...props} />;
}

const styles = StyleSheet.create({
    slideIn: {
        animationKeyframes: [{ from: { transform: `translateY(${SLIDE_IN.distance}px)` } }],
        animationDuration: `${SLIDE_IN.durationMs}ms`,
        animationTimingFunction: 'ease-out',
    },
});
