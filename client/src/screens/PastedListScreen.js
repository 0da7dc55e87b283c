import DraftReview from '../components/inventory/DraftReview';

const PastedListScreen = ({ route }) => (
  <DraftReview starts={route.params.entries.map((name) => ({ name }))} source="manual" />
);

export default PastedListScreen;
