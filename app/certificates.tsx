export { CertificatesScreen as default } from '@/modules/certificates/components/CertificatesScreen';
