-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS counter (key_hash, attempt_count, expires_at)
VALUES (@key_hash, @attempt_count, now() + sqlc.arg(window_seconds)::integer * interval '1 second')
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = excluded.attempt_count + CASE WHEN counter.expires_at > now() THEN counter.attempt_count ELSE 0 END,
    expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds;

-- name: DeleteRateLimitCounter :exec
DELETE FROM rate_limit_counters WHERE key_hash = @key_hash;

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE expires_at < now();
