import { Children, Fragment, type PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface CardProps extends PropsWithChildren {
    style?: StyleProp<ViewStyle>;
}

/** An outlined surface without padding. */
export function Card({ children, style }: CardProps) {
    return <View style={[useStyles().card, style]}>{children}</View>;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function DividedCard({ children, style }: CardProps) {
    return (
        <Card style={style}>
            {Children.map(Children.toArray(children), (child, index) => (
                <Fragment>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { overflow: 'hidden', borderWidth: 1, borderColor: colors.outline, borderRadius: RADII.card },
    divider: { height: 1, marginHorizontal: 12, backgroundColor: colors.divider },
}));
