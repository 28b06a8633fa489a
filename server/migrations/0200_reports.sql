-- Charts subtract an account's reversals from the periods of the payments that they undo.
create index transactions_reversals_by_account on transactions (account_id)
  where reversed_transaction_id is not null;
