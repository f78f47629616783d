DROP VIEW devices;
DROP FUNCTION compute_tenant_status;
DROP TABLE blobs, storage_quotas, rate_limit_counters, audit_events, invitation_codes, invitations,
    permissions, group_members, groups, password_reset_codes, sessions, users, sign_up_codes,
    tenant_clocks, tenants, server_state;
