DROP TABLE contacts, contact_groups, files, folders;
