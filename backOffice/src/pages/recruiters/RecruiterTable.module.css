.table {
  table-layout: fixed;
  overflow-wrap: anywhere;
}

.statusColumn {
  width: 7rem;
}

.actionColumn {
  width: 11rem;
}
