DROP TABLE tenant_profiles, sync_entries, user_access;
