import Page from '../components/common/Page';
import ReceiptReview from '../components/receipt/ReceiptReview';
import ScanProgress from '../components/receipt/ScanProgress';
import ScanStart from '../components/receipt/ScanStart';
import { useReceiptScan } from '../hooks/useReceiptScan';
import { useWords } from '../hooks/useWords';
import { goBack } from '../utils/navigate';

const ReceiptScanScreen = () => {
  const t = useWords();
  const scan = useReceiptScan();
  if (scan.receipt) return <ReceiptReview receipt={scan.receipt} />;
  return (
    <Page title={t('inventory.scanReceipt')} onBack={goBack}>
      {scan.stage ? (
        <ScanProgress stage={scan.stage} onCancel={scan.cancel} />
      ) : (
        <ScanStart scan={scan} />
      )}
    </Page>
  );
};

export default ReceiptScanScreen;
