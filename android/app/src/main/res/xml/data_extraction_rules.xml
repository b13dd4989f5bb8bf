<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>

    <!-- An include list excludes everything else. That covers react-native-sensitive-info's shared
         preferences, whose ciphertext is unreadable without this device's Keystore. -->
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
    </device-transfer>
</data-extraction-rules>
