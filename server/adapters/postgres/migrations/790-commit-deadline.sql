-- Precedes a request's COMMIT, which can already be queued behind a blocked write when the request times out.
CREATE FUNCTION limit_transaction_duration(max_duration_ms integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF clock_timestamp() > now() + max_duration_ms * interval '1 ms' THEN
    RAISE 'the transaction took more than % ms', max_duration_ms USING ERRCODE = 'query_canceled';
  END IF;
END $$;

GRANT EXECUTE ON FUNCTION limit_transaction_duration TO compliance_request;
