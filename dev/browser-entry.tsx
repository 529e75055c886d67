import { DotLottie } from '@lottiefiles/dotlottie-web';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { browserPorts } from './browser/browser-ports';
import './browser-page.css';
import { DevApp } from './panel/dev-app';
import { getDevSettings } from './panel/dev-settings';

// The bottom sheet's input calls this method, which react-native-web has only by its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField as never;

// Creating a player downloads Lottie's renderer now, so that drawings also show once offline.
new DotLottie({ canvas: document.createElement('canvas') });

registerRootComponent(() => <DevApp {...getDevSettings()} ports={browserPorts} />);
