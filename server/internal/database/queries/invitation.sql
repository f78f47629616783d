-- name: ListMemberEmails :many
SELECT email FROM users WHERE tenant_id = @tenant_id AND email = ANY(@emails::text[]);

-- Returns no row while an unexpired invitation to email exists, and replaces an expired one.
-- name: InsertInvitation :one
INSERT INTO invitations (tenant_id, email, role, group_ids, locale, expires_at)
VALUES (@tenant_id, @email, @role, @group_ids, @locale, @expires_at)
ON CONFLICT (tenant_id, email) DO UPDATE
SET role = excluded.role, group_ids = excluded.group_ids, locale = excluded.locale,
    expires_at = excluded.expires_at, created_at = now(),
    delivery_state = 'pending', delivery_number = invitations.delivery_number + 1
WHERE invitations.expires_at <= now()
RETURNING *;

-- name: ListInvitations :many
SELECT * FROM invitations WHERE tenant_id = @tenant_id ORDER BY created_at DESC, email;

-- name: RestartInvitationDelivery :one
UPDATE invitations
SET expires_at = @expires_at, delivery_state = 'pending', delivery_number = delivery_number + 1
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: ExtendInvitation :one
UPDATE invitations SET expires_at = @expires_at WHERE tenant_id = @tenant_id AND id = @id RETURNING *;

-- name: DeleteInvitation :one
DELETE FROM invitations WHERE tenant_id = @tenant_id AND id = @id RETURNING *;

-- name: RemoveGroupFromInvitations :exec
UPDATE invitations SET group_ids = array_remove(group_ids, @group_id::uuid)
WHERE tenant_id = @tenant_id AND @group_id::uuid = ANY(group_ids);

-- name: InsertInvitationCode :exec
INSERT INTO invitation_codes (code_hash, invitation_id, delivery_number, expires_at)
VALUES (@code_hash, @invitation_id, @delivery_number, @expires_at);

-- name: GetInvitationByCode :one
SELECT sqlc.embed(i), t.name AS tenant_name
FROM invitation_codes c
JOIN invitations i ON i.id = c.invitation_id AND i.delivery_number = c.delivery_number
JOIN tenants t ON t.id = i.tenant_id
WHERE c.code_hash = @code_hash AND c.expires_at > now();

-- name: GetInvitationDelivery :one
SELECT sqlc.embed(i), t.name AS tenant_name
FROM invitations i
JOIN tenants t ON t.id = i.tenant_id
WHERE i.id = @id AND i.delivery_number = @delivery_number AND i.delivery_state <> 'sent';

-- name: UpdateInvitationDeliveryState :exec
UPDATE invitations SET delivery_state = @delivery_state WHERE id = @id AND delivery_number = @delivery_number;
