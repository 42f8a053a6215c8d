import { getAnnualSavingPercent, PRODUCT_IDS } from '@leeway/domain';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/selectors';
import { fetchOffers } from '../../store/entitlement/purchaseThunks';

/** Returns the offers in display order, each with its name and billing period. */
function buildPlans(offers) {
  const annual = offers.find(({ productId }) => productId === PRODUCT_IDS.annual);
  const monthly = offers.find(({ productId }) => productId === PRODUCT_IDS.monthly);
  const savingPercent =
    annual && monthly
      ? getAnnualSavingPercent({ monthlyPrice: monthly.price, annualPrice: annual.price })
      : 0;
  return [
    annual && { ...annual, name: 'Annual', period: 'year', savingPercent },
    monthly && { ...monthly, name: 'Monthly', period: 'month', savingPercent: 0 },
  ].filter(Boolean);
}

/** Loads the store's plans. `plans` is null while loading, and empty after a failure. */
export function usePlans() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [plans, setPlans] = useState(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (isOnline) {
      dispatch(fetchOffers()).then(
        (offers) => setPlans(buildPlans(offers)),
        () => setPlans([]),
      );
    }
  }, [attemptCount, dispatch, isOnline]);

  function reloadPlans() {
    setPlans(null);
    setAttemptCount(attemptCount + 1);
  }

  return { plans, reloadPlans };
}
