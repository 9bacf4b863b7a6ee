import { Image, View } from 'react-native';

export function SplashScreenImage() {
    return (
        <View testID="splash-screen" className="absolute inset-0 items-center justify-center bg-background" aria-hidden>
            <Image source={require('../../assets/splash-icon.png')} style={{ width: 192, height: 192 }} />
        </View>
    );
}
