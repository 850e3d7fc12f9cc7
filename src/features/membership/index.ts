export {useProductsQuery} from './api/productQueries';
export {type Checkout, useCheckout} from './hooks/useCheckout';
export {getMembershipStatus} from './model/membershipStatus';
export {formatBilledPrice, type ProductList} from './model/plans';
export {getSubscriptionsUrl} from './model/subscriptionsUrl';
export {CheckoutNotice} from './ui/CheckoutNotice';
export {MemberCard} from './ui/MemberCard';
export {PlanPicker} from './ui/PlanPicker';
export {ReceiptSyncProvider} from './ui/ReceiptSyncProvider';
