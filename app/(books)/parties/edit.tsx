export { PartyEditorScreen as default } from '../../../src/features/parties/screens/PartyEditorScreen';
