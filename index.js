import './src/redux/openEarly';
import 'expo-router/entry';
