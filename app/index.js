import { registerRootComponent } from 'expo';
// Sets up translation, which the first render needs.
import './locales';
import App from './App';

registerRootComponent(App);
