export { FilmEditorScreen as default } from '@/components/screens/filmConsole/FilmEditorScreen';
