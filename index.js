import './src/redux/start/openEarly';
import 'expo-router/entry';
